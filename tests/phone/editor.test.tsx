import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import { WebView } from 'react-native-webview';

import { NEW_HOME } from '../../src/domain/records/snapshot';
import { NOW } from '../support/homes';
import { letAppCatchUp, openApp, press, stored, type } from './app';

const POST = {
  id: 'p',
  title: 'Rule',
  bodyHtml: '<b>Old</b><img src="x" onerror="run()">',
  tag: null,
  createdAt: NOW,
  updatedAt: NOW,
};

const webView = () => screen.UNSAFE_getByType(WebView);
const sent = () => webView().instance.postMessage.mock.calls.map(([message]) => JSON.parse(message));
const answer = (type, data) =>
  act(() => webView().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }));

beforeEach(async () => {
  await openApp({ ...NEW_HOME, posts: [POST] });
  await press('More', 'Board', 'Rule');
});

it('gives the editor a page that loads nothing and pastes plain text, and only clean HTML', () => {
  const { html } = webView().props.source;
  expect(html).toMatch(/<head><meta http-equiv="Content-Security-Policy" content="default-src 'none';/);
  expect(html).toMatch(/if \(true\) \{\s*\/\/ cancel paste/);
  act(() => webView().props.onLoad());
  expect(sent()).toContainEqual({ type: 'content', name: 'setHtml', data: '<b>Old</b>' });
});

it('formats through the editor, and saves its latest text through the allowlist', async () => {
  act(() => webView().props.onLoad());
  await press('Bold');
  expect(sent()).toContainEqual({ type: 'bold', name: 'result' });
  answer('CONTENT_CHANGE', 'Lagging');
  await press('Save');
  answer('CONTENT_HTML_RESPONSE', '<div style="color:red">Latest</div><script>run()</script>');
  await letAppCatchUp();
  expect((await stored()).posts[0].bodyHtml).toBe('<div>Latest</div>');
});

it('keeps the body when saved before the editor has loaded', async () => {
  type('Title', 'New rule');
  await press('Save');
  expect((await stored()).posts).toMatchObject([{ title: 'New rule', bodyHtml: '<b>Old</b>' }]);
});

it('comes back with the latest text after the system ends the editor’s process', () => {
  act(() => webView().props.onLoad());
  answer('CONTENT_CHANGE', 'Half written');
  const dead = webView().instance;
  act(() => webView().props.onContentProcessDidTerminate());
  act(() => webView().props.onLoad());
  expect(webView().instance).not.toBe(dead);
  expect(sent()).toContainEqual({ type: 'content', name: 'setHtml', data: 'Half written' });
});

it('keeps the keyboard on the way from Title to Body, and on Android asks for it once a touch', () => {
  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1).props.keyboardShouldPersistTaps).toBe('always');
  fireEvent(screen.getByTestId('editor-frame'), 'touchStart');
  answer('CONTENT_FOCUSED');
  answer('CONTENT_FOCUSED');
  expect(webView().instance.requestFocus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('shows which formats are on at the caret', () => {
  act(() => webView().props.onLoad());
  answer('SELECTION_CHANGE', ['bold', { type: 'fontSize', value: '3' }]);
  expect(screen.getByLabelText('Bold')).toBeSelected();
  expect(screen.getByLabelText('Italic')).not.toBeSelected();
});
