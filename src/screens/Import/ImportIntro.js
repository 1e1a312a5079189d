import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import Columns from "@/components/layout/Columns";

import DiaryExample from "./DiaryExample";
import IntroCard from "./IntroCard";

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
        <IntroCard />
        <Columns
            left={
                <ListGroup title="Works with">
                    {SUPPORTED_APPS.map((app) => (
                        <ListRow key={app.title} iconColor="sleep" {...app} />
                    ))}
                </ListGroup>
            }
            right={
                <>
                    <DiaryExample />
                    <Notice
                        icon="lock-closed-outline"
                        tone="sleep"
                        title="Stays on this device"
                        message="Sunwake reads the file here and sends it nowhere."
                    />
                </>
            }
        />
    </>
);

export default ImportIntro;
