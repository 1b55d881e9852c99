export function showResult(
  element: HTMLElement,
  text: string,
  tone: '' | 'success' | 'warning' | 'failure',
) {
  element.className = `notice ${tone}`;
  element.textContent = text;
}
