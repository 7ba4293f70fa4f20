export async function applyWidgetRequest() {}
