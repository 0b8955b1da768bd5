const silent = async () => {};

export const haptics = { toggle: silent, grab: silent, success: silent, refusal: silent };
