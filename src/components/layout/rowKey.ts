/** List libraries keep their rows in plain objects, where an imported id such as `constructor` means something else. */
export const rowKey = (id: string): string => `row-${id}`;
