import privacyMarkdown from "../../../assets/legal/privacy.md";
import LegalPage from "./LegalPage";

const PrivacyScreen = () => <LegalPage title="Privacy" markdown={privacyMarkdown} />;

export default PrivacyScreen;
