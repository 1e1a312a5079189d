import { router } from "expo-router";
import { useMemo } from "react";
import { Text as NativeText, View } from "react-native";
import Markdown from "react-native-markdown-display";

import { useTheme } from "@/hooks/useTheme";
import { createMarkdownStyles } from "@/theme/markdownStyles";
import { DEFAULT_MAX_FONT_SCALE } from "@/theme/typography";

import Button from "./Button";
import Text from "./Text";

const getPlainText = (node) => node.content + node.children.map(getPlainText).join("");

// A table's columns cannot stack, so larger words would break apart.
const MAX_TABLE_FONT_SCALE = 1.2;

const getMaxFontScale = (parentNodes) =>
    parentNodes.some(({ type }) => type === "table")
        ? MAX_TABLE_FONT_SCALE
        : DEFAULT_MAX_FONT_SCALE;

// Tabs are below the current screen in the stack; navigate() would push a second set.
const TAB_PATH_PATTERN = /^\/(sun|sleep|plan|learn)?(\?|$)/;

const openLink = ({ attributes: { href } }) =>
    TAB_PATH_PATTERN.test(href) ? router.dismissTo(href) : router.navigate(href);

const renderHeading = (node, children, parents, styles) => (
    <View
        key={node.key}
        accessible
        role="heading"
        style={styles[`_VIEW_SAFE_${node.type}`]}
    >
        {children}
    </View>
);

const renderParagraph = (node, children) => {
    const inlineNodes = node.children[0].children;

    if (inlineNodes.length === 1 && inlineNodes[0].type === "link") {
        return (
            <Button
                key={node.key}
                role="link"
                variant="tinted"
                isCompact
                label={getPlainText(inlineNodes[0])}
                onPress={() => openLink(inlineNodes[0])}
            />
        );
    }
    return <View key={node.key}>{children}</View>;
};

const RULES = {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    paragraph: renderParagraph,
    softbreak: () => " ",
    textgroup: (node, children, parentNodes) => (
        <NativeText key={node.key} maxFontSizeMultiplier={getMaxFontScale(parentNodes)}>
            {children}
        </NativeText>
    ),
    link: (node, children) => (
        <NativeText key={node.key} role="link" onPress={() => openLink(node)}>
            {children}
        </NativeText>
    ),
    list_item: (node, children, [list], styles) => (
        <View key={node.key} style={styles.list_item}>
            <Text color="accent" style={styles.list_marker}>
                {list.type === "ordered_list" ? `${node.index + 1}.` : "•"}
            </Text>
            <View style={styles.list_content}>{children}</View>
        </View>
    )
};

/**
 * Renders the Markdown string in children. A link's target is a route of the app, and a
 * paragraph that holds only a link is a button. A block quote is a highlighted card.
 */
const MarkdownText = ({ children }) => {
    const theme = useTheme();
    const styles = useMemo(() => createMarkdownStyles(theme), [theme]);

    return (
        <Markdown mergeStyle={false} rules={RULES} style={styles}>
            {children}
        </Markdown>
    );
};

export default MarkdownText;
