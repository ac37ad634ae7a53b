/** Runs in the page. Describes each unlabelled or small control, and each text that is wider than its box. */
export function findLayoutDefects(minTargetSize: number): string[] {
  function listVisibleElements(selector: string) {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  }

  const defects: string[] = [];
  const controlSelector =
    'input, textarea, [role="button"], [role="link"], [role="tab"], [role="radio"], [role="switch"], [role="slider"]';
  for (const control of listVisibleElements(controlSelector)) {
    const label = control.ariaLabel ?? control.innerText;
    const { offsetWidth, offsetHeight } = control;
    if (!/[\p{L}\d]/u.test(label)) defects.push(`No label: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize)
      defects.push(`Target is ${offsetWidth}x${offsetHeight}: ${label}`);
  }
  for (const text of listVisibleElements('div[dir="auto"], h1')) {
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!hasEllipsis && text.scrollWidth > text.clientWidth + 1)
      defects.push(`Clipped text: ${text.innerText}`);
  }
  return defects;
}
