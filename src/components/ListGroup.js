import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import Card from "./Card";
import Divider from "./Divider";
import SectionTitle from "./SectionTitle";
import Text from "./Text";

/** A card of rows with dividers, an optional title above and an optional footer below. */
const ListGroup = ({ title, footer, children }) => (
    <View style={styles.group}>
        {title && <SectionTitle>{title}</SectionTitle>}
        <Card style={styles.card}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
        {footer && (
            <Text variant="caption" color="textSecondary" style={styles.footer}>
                {footer}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    group: { gap: SPACING.sm },
    card: { gap: 0, paddingVertical: SPACING.xs },
    footer: { paddingHorizontal: SPACING.xs }
});

export default ListGroup;
