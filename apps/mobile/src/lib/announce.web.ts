const KEPT_MS = 15_000;

// react-native-web's announcement does nothing, so this is a live region out of sight.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.style.cssText = 'position:absolute;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), KEPT_MS);
}
