import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupedCard';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZES } from '@/constants/theme';
import { formatCount } from '@/utils/formatCount';

interface AreaHeadingProps {
  area: string;
  itemCount: number;
  onOpenMenu: (area: string) => void;
}

export const AreaHeading = memo(function AreaHeading({
  area,
  itemCount,
  onOpenMenu,
}: AreaHeadingProps): ReactElement {
  return (
    <View className="pt-3">
      <GroupHeading
        title={area}
        detail={formatCount(itemCount, 'item')}
        action={
          <IconButton
            icon={MoreVerticalIcon}
            label={`Options for area ${area}`}
            color="muted"
            size={ICON_SIZES.row}
            onPress={() => onOpenMenu(area)}
          />
        }
      />
    </View>
  );
});
