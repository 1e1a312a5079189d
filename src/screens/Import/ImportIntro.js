import { StyleSheet, View } from "react-native";

import GradientCard from "@/components/GradientCard";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import Text from "@/components/Text";
import Columns from "@/components/layout/Columns";
import { SPACING } from "@/theme/metrics";

import DiaryExample from "./DiaryExample";

const SUPPORTED_APPS = [
    { title: "Fitbit", subtitle: "Nights and naps", icon: "watch-outline" },
    { title: "Garmin Connect", subtitle: "Bedtime and wake time", icon: "watch-outline" },
    { title: "Oura", subtitle: "Bedtime and wake time", icon: "ellipse-outline" },
    {
        title: "Plees Tracker",
        subtitle: "Times, ratings, times awake and comments",
        icon: "phone-portrait-outline"
    },
    {
        title: "Sleep as Android",
        subtitle: "Times, ratings and comments",
        icon: "phone-portrait-outline"
    },
    { title: "Sunwake", subtitle: "Everything in a CSV export", icon: "sunny-outline" }
];

const ImportIntro = () => (
    <>
        <GradientCard style={styles.hero}>
            <View style={styles.texts}>
                <Text role="heading" variant="value">
                    Bring your history
                </Text>
                <Text>
                    Choose a CSV file from another sleep app. You see a preview first, and
                    the nights in your log stay as they are.
                </Text>
            </View>
        </GradientCard>
        <Columns
            left={
                <ListGroup
                    title="Works with"
                    footer="The file is read on this device only."
                >
                    {SUPPORTED_APPS.map((app) => (
                        <ListRow key={app.title} iconColor="sleep" {...app} />
                    ))}
                </ListGroup>
            }
            right={<DiaryExample />}
        />
    </>
);

const styles = StyleSheet.create({
    hero: { paddingVertical: SPACING.xl },
    texts: { maxWidth: 480, gap: SPACING.xs }
});

export default ImportIntro;
