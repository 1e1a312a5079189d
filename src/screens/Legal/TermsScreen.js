import termsMarkdown from "../../../assets/legal/terms.md";
import LegalPage from "./LegalPage";

const TermsScreen = () => <LegalPage title="Terms of use" markdown={termsMarkdown} />;

export default TermsScreen;
