export async function checkRatingPrompt() {}
