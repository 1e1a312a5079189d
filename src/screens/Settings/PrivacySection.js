import { router } from "expo-router";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";

import NoteRow from "./NoteRow";

const PrivacySection = () => (
    <ListGroup title="Privacy">
        <NoteRow icon="shield-checkmark-outline" title="Your data stays on this device">
            No account, no ads, no tracking. An iPhone’s own backup may include Sunwake’s
            data. A lost phone loses a log that you have not exported.
        </NoteRow>
        <ListRow
            role="link"
            icon="eye-off-outline"
            title="Privacy policy"
            onPress={() => router.navigate("/privacy")}
        />
    </ListGroup>
);

export default PrivacySection;
