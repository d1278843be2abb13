import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupedCard';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZES } from '@/constants/theme';
import { formatCount } from '@/utils/formatCount';

interface AreaHeadingProps {
  title: string;
  itemCount: number;
  onOpenMenu?: (area: string) => void;
}

export const AreaHeading = memo(function AreaHeading({
  title,
  itemCount,
  onOpenMenu,
}: AreaHeadingProps): ReactElement {
  return (
    <View className="pt-3">
      <GroupHeading
        title={title}
        detail={formatCount(itemCount, 'item')}
        action={
          onOpenMenu && (
            <IconButton
              icon={MoreVerticalIcon}
              label={`Options for area ${title}`}
              color="muted"
              size={ICON_SIZES.row}
              onPress={() => onOpenMenu(title)}
            />
          )
        }
      />
    </View>
  );
});
