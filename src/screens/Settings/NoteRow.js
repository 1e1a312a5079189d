import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";

/** A row of a ListGroup that holds a paragraph under its title. */
const NoteRow = ({ icon, title, children }) => (
    <View accessible style={styles.row}>
        <Icon name={icon} color="accent" />
        <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
                {children}
            </Text>
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
    texts: { flex: 1, gap: 2 }
});

export default NoteRow;
