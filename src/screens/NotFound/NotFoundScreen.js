import { router } from "expo-router";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/layout/Screen";

const NotFoundScreen = () => (
    <Screen>
        <EmptyState
            icon="compass"
            sky="dusk"
            title="Page not found"
            message="This link does not lead anywhere in Sunwake."
        >
            <Button label="Go to Dashboard" onPress={() => router.dismissTo("/")} />
        </EmptyState>
    </Screen>
);

export default NotFoundScreen;
