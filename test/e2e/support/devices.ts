export const PHONE_DEVICE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const SMALL_PHONE_DEVICE = { ...PHONE_DEVICE, viewport: { width: 360, height: 640 } };
export const LAPTOP_DEVICE = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
