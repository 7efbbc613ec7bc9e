import { openScreen } from '../../navigation/actions';
import { TouringShowCard } from '../shows/TouringShowCard';
import { Carousel } from '../ui/Carousel';
import { SectionHeader } from '../ui/SectionHeader';

export function TouringSection({ artists }) {
  return (
    <>
      <SectionHeader
        title="Coming through town"
        subtitle="Touring in the next 30 days"
        onAction={() => openScreen('TouringShows')}
      />
      <Carousel>
        {artists.map(({ id, show }) => (
          <TouringShowCard key={id} show={show} />
        ))}
      </Carousel>
    </>
  );
}
