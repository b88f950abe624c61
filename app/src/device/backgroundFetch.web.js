// Nothing wakes a closed page, and a hidden one runs as usual.
export const isInBackground = () => false;
export const backgroundPermission = async () => 'unavailable';
