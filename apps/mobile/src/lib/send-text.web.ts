/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function sendText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // That is the user closing the sheet.
    if (error.name !== 'AbortError')
      throw error;
  });
  return 'offered';
}
