import { GroupHeading } from '../ui/GroupHeading';
import { QueryList } from '../ui/QueryList';
import { SectionHeader } from '../ui/SectionHeader';
import { ShowListItem } from './ShowListItem';

function ShowRow({ row, hasCity }) {
  if (row.type === 'show') {
    return <ShowListItem show={row.show} hasCity={hasCity} />;
  }
  if (row.type === 'section') {
    return <SectionHeader title={row.title} subtitle={row.subtitle} />;
  }
  return <GroupHeading>{row.title}</GroupHeading>;
}

/** A QueryList of rows whose type is "show", "group" or "section". */
export function ShowList({ rows, hasCity, ...props }) {
  return (
    <QueryList
      items={rows}
      subject="shows"
      getItemType={row => row.type}
      renderItem={({ item }) => <ShowRow row={item} hasCity={hasCity} />}
      {...props}
    />
  );
}
