import { router } from "expo-router";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";

import appConfig from "../../../app.json";
import NoteRow from "./NoteRow";

const AboutSection = () => (
    <ListGroup title="About">
        <NoteRow icon="heart-outline" title="Not a medical device">
            Sunwake is a lifestyle and information tool. If your sleep worries you, talk
            to a doctor.
        </NoteRow>
        <NoteRow icon="sunny-outline" title="Sun times are approximations">
            They assume a free horizon. Hills, buildings and the weather change what you
            see.
        </NoteRow>
        <ListRow
            role="link"
            icon="document-text-outline"
            title="Terms of use"
            onPress={() => router.navigate("/terms")}
        />
        <ListRow
            icon="information-circle-outline"
            title="Version"
            value={appConfig.expo.version}
        />
    </ListGroup>
);

export default AboutSection;
