import IconButton from "@/components/IconButton";

const ClearButton = ({ fieldName, ...buttonProps }) => (
    <IconButton
        icon="close-circle"
        size={18}
        label={`Clear ${fieldName}`}
        color="textSecondary"
        {...buttonProps}
    />
);

export default ClearButton;
