import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";

const CREDITS = [
    { title: "Cities", source: "Adapted from GeoNames (geonames.org), CC BY 4.0" },
    {
        title: "Time zones of cities",
        source: "timezone-boundary-builder, ©\u00A0OpenStreetMap contributors, ODbL"
    },
    { title: "Country and zone names", source: "Unicode CLDR, Unicode License v3" },
    {
        title: "Sun and seasons",
        source: "Jean Meeus, Astronomical Algorithms; VSOP87 by Bretagnon and Francou"
    },
    { title: "Typeface", source: "Roboto, SIL Open Font License" },
    { title: "Icons", source: "Ionicons, MIT License" }
];

const CreditsSection = () => (
    <ListGroup title="Credits">
        {CREDITS.map(({ title, source }) => (
            <ListRow key={title} title={title} subtitle={source} />
        ))}
    </ListGroup>
);

export default CreditsSection;
