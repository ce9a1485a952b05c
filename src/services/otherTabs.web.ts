import type { TabNews } from './otherTabs';

const channel = new BroadcastChannel('home-organizer');

export const tellOtherTabs = (news: TabNews): void => channel.postMessage(news);

export function watchOtherTabs(listener: (news: TabNews) => void): () => void {
  const onMessage = ({ data }: MessageEvent<TabNews>) => listener(data);
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}
