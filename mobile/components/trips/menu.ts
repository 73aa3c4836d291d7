import { chooseAction } from '@/components/kit';

interface MenuItem {
  label: string;
  run: () => unknown;
  danger?: boolean;
}

/** Offers the items that apply, and runs the chosen one. */
export async function openMenu(
  title: string,
  items: readonly (MenuItem | false)[]
): Promise<void> {
  const actions = items.filter((item) => item !== false);
  await actions[(await chooseAction({ title, actions })) ?? -1]?.run();
}
