import { describe, expect, it } from 'vitest';

import tips from './tips.json';

const TOPICS = ['seasonal', 'labeling', 'storage', 'kitchen', 'moving'];

describe('tips', () => {
  it('has three articles on each topic and no others', () => {
    expect(tips.map((tip) => tip.topic).sort()).toEqual([...TOPICS, ...TOPICS, ...TOPICS].sort());
  });

  it('has unique kebab-case ids', () => {
    expect(new Set(tips.map((tip) => tip.id)).size).toBe(tips.length);
    for (const { id } of tips) expect(id).toMatch(/^[a-z]+(-[a-z]+)*$/);
  });

  it.each(tips)('$id has a title and 150 to 300 words', ({ title, body }) => {
    const words = body.split(/\s+/).length;
    expect(title).not.toBe('');
    expect(words).toBeGreaterThanOrEqual(150);
    expect(words).toBeLessThanOrEqual(300);
  });

  it.each(tips)('$id numbers its steps in order, one to a paragraph', ({ body }) => {
    const paragraphs = body.split('\n\n');
    const steps = paragraphs.flatMap((paragraph) => /^(\d+)\. /.exec(paragraph)?.[1] ?? []).map(Number);
    expect(paragraphs.filter((paragraph) => paragraph === '' || paragraph.includes('\n'))).toEqual([]);
    expect(steps.length).toBeGreaterThan(0);
    expect(steps).toEqual(steps.map((_, index) => index + 1));
  });
});
