import { useStore } from 'zustand';
import { i18n } from '../../../features/language/i18n.ts';
import { findSaved, type Saveable, type SavedPlace } from '../../../features/places/places.ts';
import { showToast } from '../../../ui/toast.tsx';
import { useFeatures } from '../../frame/features.ts';
import { reportUnsaved } from '../../frame/report-unsaved.ts';

export function useSaving(place: Saveable) {
  const { places } = useFeatures();
  const saved = useStore(places.store, (state) => findSaved(state.places, place));
  const remove = useRemovePlace();

  function toggle() {
    if (saved) return remove(saved);
    places.save(place).catch(reportUnsaved);
  }
  return { isSaved: saved !== undefined, toggle };
}

export function useRemovePlace(): (place: SavedPlace) => void {
  const { places } = useFeatures();
  return (place) => {
    const undo = {
      label: i18n.t('Undo'),
      onPress: () => places.restore(place).catch(reportUnsaved),
    };
    places
      .remove(place.id)
      .then(
        () => showToast(i18n.t('Removed from your saved places'), { action: undo }),
        reportUnsaved,
      );
  };
}
