import IconButton from "@/components/IconButton";
import MarkdownText from "@/components/MarkdownText";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { useGoBack } from "@/hooks/useGoBack";

const LegalPage = ({ title, markdown }) => {
    const goBack = useGoBack();
    const closeButton = (
        <IconButton icon="close" label="Close" background="surface" onPress={goBack} />
    );

    return (
        <Screen header={<TabHeader title={title} action={closeButton} />}>
            <MarkdownText>{markdown}</MarkdownText>
        </Screen>
    );
};

export default LegalPage;
