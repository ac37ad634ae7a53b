export const LANGUAGES = ['en', 'el'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Dataset text in every supported language. */
export type LocalizedText = Readonly<Record<Language, string>>;
