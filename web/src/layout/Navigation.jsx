import { Text } from '@mantine/core';
import { Building2, CalendarDays, ClipboardList, ScrollText, Users } from 'lucide-react';
import { NavLink } from 'react-router';
import { BrandMark } from '../components/BrandMark';
import { InitialsAvatar } from '../components/InitialsAvatar';
import { useCurrentUser } from '../hooks/useSession';
import classes from './Navigation.module.css';

const LINKS = [
  { to: '/calendar', label: 'Calendar', icon: CalendarDays },
  { to: '/clients', label: 'Clients', icon: Users },
  { to: '/intake-forms', label: 'Intake forms', icon: ClipboardList },
];
const ADMIN_LINKS = [
  { to: '/audit-log', label: 'Audit log', icon: ScrollText },
  { to: '/practice', label: 'Practice', icon: Building2 },
];

export function Brand({ practiceName }) {
  return (
    <span className={classes.brand}>
      <BrandMark size={32} />
      <span className={classes.text}>
        <Text span size="lg" fw={800} lh={1.2}>
          Stillnote
        </Text>
        <Text span size="xs" c="dimmed" mih={17} lineClamp={2}>
          {practiceName}
        </Text>
      </span>
    </span>
  );
}

export function NavigationLinks({ onNavigate }) {
  const { isPracticeAdmin } = useCurrentUser();
  const links = isPracticeAdmin ? [...LINKS, ...ADMIN_LINKS] : LINKS;

  return (
    <nav aria-label="Main" className={classes.links}>
      {links.map(({ to, label, icon: Icon }) => (
        <NavLink key={to} to={to} className={classes.link} onClick={onNavigate}>
          <Icon size={19} />
          {label}
        </NavLink>
      ))}
    </nav>
  );
}

export function AccountLink({ onNavigate }) {
  const { displayName } = useCurrentUser();

  return (
    <NavLink to="/account" className={`${classes.link} ${classes.account}`} onClick={onNavigate}>
      <InitialsAvatar name={displayName} />
      <span className={classes.text}>
        <Text span c="var(--color-text)" fw={700} lh={1.3} truncate>
          {displayName}
        </Text>
        <Text span size="sm" fw={400}>
          Account
        </Text>
      </span>
    </NavLink>
  );
}
