export const ZOOM_LIMITS = { minZoom: 5, maxZoom: 17 };
