import { extractCode, parseEmail } from './signInInput';

it.each([' Mei@Example.com ', 'ｍｅｉ＠ｅｘａｍｐｌｅ。ｃｏｍ'])('normalizes the address "%s"', text => {
  expect(parseEmail(text)).toBe('mei@example.com');
});

it.each(['mei', 'mei@example', 'mei lin@example.com'])('rejects the address "%s"', text => {
  expect(parseEmail(text)).toBeNull();
});

it.each(['123 456', '１２３４５６', '請在 10 分鐘內輸入 123456'])('finds the code in "%s"', text => {
  expect(extractCode(text)).toBe('123456');
});
