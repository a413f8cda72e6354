export const screens = [{ name: "welcome", path: "/" }];
