import type * as Native from './focus';

/** The last control on a page to have had the focus. It loses it as soon as a sheet covers it. */
let opener: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && target.closest('[role=main]'))
    opener = target;
});

/** In a browser, this keeps the Tab key out too. */
export const outOfReach: typeof Native.outOfReach = covered => ({ inert: covered }) as object;

export const takeFocus: typeof Native.takeFocus = (view) => {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  // A field of the same sheet may have taken it already.
  if (!element.closest('[role=dialog]')?.contains(document.activeElement))
    element.focus({ preventScroll: true });
  // A frame later the page is in reach again, unless another sheet covers it. A field would bring the keyboard back.
  return () => void requestAnimationFrame(() => {
    if (document.activeElement === document.body && !(opener instanceof HTMLInputElement))
      opener?.focus({ preventScroll: true });
  });
};
