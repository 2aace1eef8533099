import { ListGroup, ListRow } from './List';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';

/** `items` are the props of ListRows. Choosing one closes the sheet. */
export function MenuSheet({ sheet, title, message, items }) {
  function selectItem(item) {
    sheet.close();
    item.onPress();
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <SheetBody>
        {message && <Text color="secondaryText">{message}</Text>}
        <ListGroup>
          {items.map((item) => (
            <ListRow key={item.label} {...item} accessory={null} onPress={() => selectItem(item)} />
          ))}
        </ListGroup>
      </SheetBody>
    </Sheet>
  );
}
