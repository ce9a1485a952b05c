/** What a tab did to the stored data. */
export type TabNews = 'changed' | 'replaced';

// A phone runs one copy of the app.

export const tellOtherTabs: (news: TabNews) => void = () => undefined;

export const watchOtherTabs: (listener: (news: TabNews) => void) => () => void = () => () => undefined;
