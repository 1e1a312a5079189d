import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

import IconButton from "../IconButton";
import TextField from "../TextField";

const MAX_QUERY_LENGTH = 100;

/** A search input whose label is its placeholder, with a spinner while isBusy. */
const SearchField = ({ label, value, onChangeText, isBusy = false, ...fieldProps }) => {
    const theme = useTheme();

    return (
        <TextField
            isLabelHidden
            label={label}
            placeholder={label}
            icon="search"
            value={value}
            onChangeText={onChangeText}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                <>
                    {isBusy && (
                        <ActivityIndicator
                            role="progressbar"
                            aria-label="Searching"
                            color={theme.accent}
                        />
                    )}
                    {value !== "" && (
                        <IconButton
                            icon="close-circle"
                            label="Clear search"
                            size={20}
                            color="textSecondary"
                            onPress={() => onChangeText("")}
                            style={styles.clearButton}
                        />
                    )}
                </>
            }
            {...fieldProps}
        />
    );
};

const styles = StyleSheet.create({
    clearButton: { marginRight: SPACING.xs }
});

export default SearchField;
