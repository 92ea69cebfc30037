/** On Android the key's Pressable plays the system click, which needs no permission. */
export const playKeyClick = (): void => {};
