import { StyleSheet, View } from "react-native";

import IconButton from "@/components/IconButton";
import MarkdownText from "@/components/MarkdownText";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { useGoBack } from "@/hooks/useGoBack";
import { SPACING } from "@/theme/metrics";

const LegalPage = ({ title, markdown }) => {
    const goBack = useGoBack();
    const closeButton = (
        <IconButton icon="close" label="Close" background="surface" onPress={goBack} />
    );

    return (
        <Screen header={<TabHeader title={title} action={closeButton} />}>
            <View style={styles.body}>
                <MarkdownText>{markdown}</MarkdownText>
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    body: { paddingHorizontal: SPACING.xs }
});

export default LegalPage;
