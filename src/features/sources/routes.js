export const sourceScreens = {};
