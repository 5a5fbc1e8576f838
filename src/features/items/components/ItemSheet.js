import { MenuSheet } from '../../../components/ui';
import { useItemCommands } from '../use-item-commands';
import { EditItemSheet } from './EditItemSheet';

/** Renders the sheet that `useItemActions` has opened, if any. */
export function ItemSheet({ sheet, actions }) {
  if (!sheet) return null;
  const { kind, item, chat } = sheet;
  if (kind === 'menu') return <ItemMenu item={item} chat={chat} actions={actions} />;
  return <EditItemSheet item={item} chat={chat} onSave={actions.updateItem} onClose={actions.closeSheet} />;
}

function ItemMenu({ item, chat, actions }) {
  const commands = Object.values(useItemCommands(item, chat, actions)).filter(Boolean);
  return <MenuSheet title={item.title} actions={commands} onClose={actions.closeSheet} />;
}
