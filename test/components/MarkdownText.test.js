import { render, screen } from "@testing-library/react-native";

import MarkdownText from "@/components/MarkdownText";
import { ThemeContext } from "@/hooks/useTheme";
import { PALETTES } from "@/theme/palettes";

const renderMarkdown = (markdown) =>
    render(
        <ThemeContext value={PALETTES.ocean}>
            <MarkdownText>{markdown}</MarkdownText>
        </ThemeContext>
    );

test("exposes a heading to screen readers", () => {
    renderMarkdown("## Light");

    expect(screen.getByRole("heading", { name: "Light" })).toBeOnTheScreen();
});

test("takes the text color from the palette", () => {
    renderMarkdown("Daylight");

    expect(screen.getByText("Daylight")).toHaveStyle({ color: PALETTES.ocean.text });
});

test("joins wrapped source lines with a space", () => {
    renderMarkdown("first\nsecond");

    expect(screen.getByText("first second", { normalizer: String })).toBeOnTheScreen();
});

test("numbers the items of an ordered list", () => {
    renderMarkdown("1. Wake\n1. Walk");

    expect(screen.getByText("2.")).toBeOnTheScreen();
});

test("exposes an inline link to screen readers", () => {
    renderMarkdown("Open the [log](/sleep) first.");

    expect(screen.getByRole("link", { name: "log" })).toBeOnTheScreen();
});
