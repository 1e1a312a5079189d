export const geocode = async () => [];
