export const TABS = [
    { routeName: "index", href: "/", label: "Dashboard", icon: "grid" },
    { routeName: "sun", href: "/sun", label: "Sun", icon: "sunny" },
    { routeName: "sleep", href: "/sleep", label: "Sleep", icon: "moon" },
    { routeName: "plan", href: "/plan", label: "Plan", icon: "trending-up" },
    { routeName: "learn", href: "/learn", label: "Learn", icon: "book" }
];
