import { router } from "expo-router";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";

const LINKS = [
    { href: "/year", icon: "calendar", title: "The year in light" },
    { href: "/seasons", icon: "leaf", title: "Season compass" },
    { href: "/clock-change", icon: "time", title: "Clock change" },
    { href: "/events", icon: "notifications", title: "Upcoming events" }
];

const SunLinks = () => (
    <ListGroup title="Look ahead">
        {LINKS.map(({ href, icon, title }) => (
            <ListRow
                key={href}
                icon={icon}
                title={title}
                onPress={() => router.navigate(href)}
            />
        ))}
    </ListGroup>
);

export default SunLinks;
