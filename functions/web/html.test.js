import { html } from './html.js';

test('a value is escaped for text and for attributes', () => {
  expect(String(html`${`<&>"'`}`)).toBe('&lt;&amp;&gt;&quot;&#39;');
});

test('a nested template is escaped once', () => {
  const items = ['A & B', 'C'].map((name) => html`<i>${name}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>A &amp; B</i><i>C</i></p>');
});

test('null, undefined and false render nothing, and zero renders', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});

test("a value's line breaks are kept", () => {
  expect(String(html`<p>${'one\n two'}</p>`)).toBe('<p>one\n two</p>');
});
