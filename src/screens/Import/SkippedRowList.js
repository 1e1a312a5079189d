import { SectionList, StyleSheet, View } from "react-native";

import SectionTitle from "@/components/SectionTitle";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import SkippedRow from "./SkippedRow";

// Rows that the user can correct come first, so that duplicates do not bury them.
const listSections = ({ invalidRows, duplicateRows }) =>
    [
        {
            key: "invalid",
            title: "Skipped: cannot be imported",
            data: invalidRows,
            describeRow: (row) => row.reason
        },
        {
            key: "duplicate",
            title: "Skipped: already in your log",
            data: duplicateRows,
            describeRow: (row) =>
                `The night to ${formatDate(row.date, "d MMM yyyy")} is already logged.`
        }
    ].filter(({ data }) => data.length > 0);

const renderRow = ({ item: row, index, section }) => (
    <SkippedRow
        lineNumber={row.lineNumber}
        reason={section.describeRow(row)}
        isFirst={index === 0}
        isLast={index === section.data.length - 1}
    />
);

const renderSectionHeader = ({ section }) => (
    <View style={styles.sectionHeader}>
        <SectionTitle>{section.title}</SectionTitle>
    </View>
);

/** Virtualized, because a second import of a long history skips thousands of rows. */
const SkippedRowList = ({ preview, header, contentStyle }) => (
    <SectionList
        sections={listSections(preview)}
        keyExtractor={(row) => String(row.lineNumber)}
        renderItem={renderRow}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.block}
        renderSectionFooter={() => <View style={styles.block} />}
        contentContainerStyle={contentStyle}
    />
);

const styles = StyleSheet.create({
    block: { paddingBottom: SPACING.md },
    sectionHeader: { paddingBottom: SPACING.sm }
});

export default SkippedRowList;
