import {Button, useToast} from '../../../components';
import {useQueueEdit, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export default function FollowButton({expert: {id, name}, ...button}) {
  const {t} = useTranslation('experts');
  const queueEdit = useQueueEdit();
  const toast = useToast();
  const isFollowed = useRecord('expertFollow', id) !== null;
  const label = t(isFollowed ? 'unfollowName' : 'followName', {name});
  const effect = isFollowed ? {remove: true} : {create: {id}};

  const toggle = () =>
    queueEdit({
      label,
      method: isFollowed ? 'DELETE' : 'PUT',
      path: `/experts/${id}/follow`,
      supersedes: `follow/${id}`,
      shows: [{kind: 'expertFollow', id, ...effect}],
    }).catch(({message}) => toast(message, {tone: 'danger'}));

  return (
    <Button
      title={t(isFollowed ? 'unfollow' : 'follow')}
      label={label}
      variant={isFollowed ? 'outline' : 'solid'}
      onPress={toggle}
      {...button}
    />
  );
}
