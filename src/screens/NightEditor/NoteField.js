import { StyleSheet } from "react-native";

import Text from "@/components/Text";
import TextField from "@/components/TextField";
import { MAX_NOTE_LENGTH } from "@/domain/schemas/nightSchema";

const COUNTER_MIN_LENGTH = 400;

const NoteField = ({ note, onChange }) => (
    <>
        <TextField
            label="Note"
            isLabelHidden
            placeholder="Add a note"
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={onChange}
            style={styles.input}
        />
        {note.length >= COUNTER_MIN_LENGTH && (
            <Text variant="caption" color="textSecondary" align="right">
                {`${note.length} of ${MAX_NOTE_LENGTH} characters`}
            </Text>
        )}
    </>
);

const styles = StyleSheet.create({
    input: { minHeight: 68, maxHeight: 160, fontSize: 15, textAlignVertical: "top" }
});

export default NoteField;
