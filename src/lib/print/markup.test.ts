import { markup } from './markup';

it('escapes interpolated text', () => {
  expect(markup`<p>${`<a b="c" d='e'>$&`}</p>`.html).toBe(
    '<p>&#60;a b=&#34;c&#34; d=&#39;e&#39;&#62;$&#38;</p>',
  );
});

it('does not escape nested templates again', () => {
  expect(markup`${markup`<b>${'&'}</b>`}${[markup`<i>`, markup`</i>`]}`.html).toBe(
    '<b>&#38;</b><i></i>',
  );
});

it('renders 0, and nothing for false', () => {
  expect(markup`${0}${false}`.html).toBe('0');
});
