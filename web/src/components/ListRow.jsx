import { Text, UnstyledButton } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router';
import classes from './ListRow.module.css';

/** One row of a `<Card p={0}>`. With `to` (a route), `href` or `onClick`, the whole row responds. */
export function ListRow({ leading, title, subtitle, trailing, to, href, onClick }) {
  const content = (
    <>
      {leading}
      <div className={classes.text}>
        <Text component="div" fw={700} lh={1.4}>
          {title}
        </Text>
        {subtitle && (
          <Text component="div" size="sm" c="dimmed">
            {subtitle}
          </Text>
        )}
      </div>
      {trailing}
    </>
  );

  const linkClassName = `${classes.row} ${classes.link}`;

  if (to) {
    return (
      <Link to={to} className={linkClassName}>
        {content}
        <ChevronRight size={18} color="var(--color-text-secondary)" />
      </Link>
    );
  }
  if (onClick) {
    return (
      <UnstyledButton className={linkClassName} onClick={onClick}>
        {content}
      </UnstyledButton>
    );
  }
  if (href) {
    return (
      <a href={href} className={linkClassName}>
        {content}
      </a>
    );
  }
  return <div className={classes.row}>{content}</div>;
}
