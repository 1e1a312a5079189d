import { router } from "expo-router";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";

const EmptyLog = () => (
    <EmptyState
        icon="moon"
        sky="night"
        title="No nights yet"
        message="Log a night to see your sleep drawn on the light of that day."
    >
        <Button
            label="Add a night"
            tone="sleep"
            onPress={() => router.navigate("/night")}
        />
        <Button
            label="Import from CSV"
            variant="plain"
            tone="sleep"
            onPress={() => router.navigate("/import")}
        />
    </EmptyState>
);

export default EmptyLog;
