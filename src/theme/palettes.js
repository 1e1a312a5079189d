const LIGHT_BASE = { isDark: false, onSleep: "#FFFFFF", danger: "#B3261E" };
const DARK_BASE = { isDark: true, onSleep: "#11132E", danger: "#FF9C94" };

export const PALETTES = {
    light: {
        ...LIGHT_BASE,
        background: "#F5F2EC",
        surface: "#FFFFFF",
        border: "#E5E0D6",
        text: "#1A1E29",
        textSecondary: "#5B6270",
        accent: "#A84B08",
        onAccent: "#FFFFFF",
        sleep: "#4A50BE"
    },
    dark: {
        ...DARK_BASE,
        background: "#0C101B",
        surface: "#171D2D",
        border: "#273049",
        text: "#F2F4F8",
        textSecondary: "#9BA5BB",
        accent: "#FFB84D",
        onAccent: "#231500",
        sleep: "#A3AAFF"
    },
    dawn: {
        ...LIGHT_BASE,
        background: "#FCEFEA",
        surface: "#FFFAF7",
        border: "#F0D9D0",
        text: "#33202A",
        textSecondary: "#755863",
        accent: "#B43A55",
        onAccent: "#FFFFFF",
        sleep: "#6B4CB3"
    },
    dusk: {
        ...DARK_BASE,
        background: "#1A1226",
        surface: "#281C39",
        border: "#3D2D54",
        text: "#F8F0F6",
        textSecondary: "#B9A6C8",
        accent: "#FF9B71",
        onAccent: "#2B1005",
        sleep: "#C4A8FF"
    },
    ocean: {
        ...DARK_BASE,
        background: "#071A24",
        surface: "#0F2A38",
        border: "#1C4053",
        text: "#EAF7FA",
        textSecondary: "#8FB4C1",
        accent: "#54D6D0",
        onAccent: "#02211F",
        sleep: "#93B8FF"
    },
    forest: {
        ...LIGHT_BASE,
        background: "#EEF2E8",
        surface: "#FBFDF8",
        border: "#D8E0CE",
        text: "#18251C",
        textSecondary: "#526253",
        accent: "#2C6B3F",
        onAccent: "#FFFFFF",
        sleep: "#3D5A99"
    }
};

const FREE_THEMES = ["auto", "light", "dark"];

export const isPaidTheme = (theme) => !FREE_THEMES.includes(theme);

/** Applies to content on the sky or on a gradient, whatever the theme. */
export const ON_SKY_PALETTE = {
    ...PALETTES.dark,
    text: "#FFFFFF",
    textSecondary: "#FFFFFF",
    sleep: "#FFFFFF",
    onSleep: "#1D2A6B"
};
