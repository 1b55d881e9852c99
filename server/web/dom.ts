export function getElement<Type extends HTMLElement>(
  selector: string,
  root: ParentNode = document,
) {
  const element = root.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches selector "${selector}"`);
  }
  return element;
}

export const createElement = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties?: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), properties);
