import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/layout/Screen";
import { useGoBack } from "@/hooks/useGoBack";

const MissingNight = () => {
    const goBack = useGoBack();

    return (
        <Screen>
            <EmptyState
                icon="moon"
                sky="night"
                title="This night is not in your log"
                message="It may have been deleted, or replaced by a backup."
            >
                <Button label="Close" tone="sleep" onPress={goBack} />
            </EmptyState>
        </Screen>
    );
};

export default MissingNight;
