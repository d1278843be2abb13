"""Locates a task's mentions among the other tasks and sentences of the transcript."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from drafting.builtin.mentions import Mention
from drafting.builtin.model import get_bucket
from drafting.builtin.revisions import Revision, find_revisions
from drafting.builtin.tasks import Task, get_likely_trade
from drafting.parsing.measurements import Measurement
from drafting.parsing.sentences import Cue, Sentence, is_dictation

MAX_WINDOW_MENTION_COUNT = 8
MAX_RELATED_TASK_COUNT = 5
CUE_SENTENCE_COUNT = 6
CLOSING_SENTENCE_COUNT = 8
# From a cue to the object that it is about, in terms.
CUE_SUBJECT_DISTANCES = range(-3, 7)

MIN_TOPIC_PROBABILITY = 0.25


@dataclass(frozen=True, slots=True)
class Relation:
    """Where a term stands relative to `mention`, and how many other tasks come between."""

    mention: Mention
    sentence_distance: int
    term_distance: int
    intervening_count: int

    @property
    def direction(self) -> str:
        return "after" if self.term_distance >= 0 else "before"

    @property
    def weighted_distance(self) -> int:
        """The distance in terms, where a term before the mention counts as further away."""
        return abs(self.term_distance) * (1 if self.sentence_distance >= 0 else 3)

    @property
    def label(self) -> str:
        distance = get_bucket(abs(self.sentence_distance), (0, 1, 3))
        return f"{self.direction}_{distance}_{min(self.intervening_count, 2)}"

    @property
    def is_on_topic(self) -> bool:
        """Whether the term belongs to the discussion of the task."""
        is_in_reach = self.term_distance >= 0 or self.sentence_distance == 0
        return is_in_reach and self.intervening_count == 0


def get_main_mentions(task: Task) -> list[Mention]:
    """Return a bounded number of the task's mentions, without mere locations if possible."""
    mentions = [mention for mention in task.mentions if not mention.is_location] or task.mentions
    if len(mentions) <= MAX_WINDOW_MENTION_COUNT:
        return mentions
    return [*mentions[: MAX_WINDOW_MENTION_COUNT - 2], *mentions[-2:]]


def find_surface_sizes(sentences: Sequence[Sentence]) -> set[int]:
    """Return the indexes of the sentences that give dimensions or square feet."""
    return {
        sentence.index
        for sentence in sentences
        if any(term.measurement and term.measurement.is_surface for term in sentence.terms)
    }


def is_list_of_work(sentence: Sentence) -> bool:
    terms = sentence.terms
    work_count = sum(bool(term.object_name or term.verb_form) for term in terms)
    return sum(term.text == "," for term in terms) >= 2 and work_count >= max(3, len(terms) / 5)


def find_closing(sentences: Sequence[Sentence]) -> Sentence | None:
    """Return the list of the job's work with which a conversation often ends."""
    if is_dictation(sentences):
        return None
    lists = filter(is_list_of_work, sentences[-CLOSING_SENTENCE_COUNT:])
    return max(lists, key=lambda sentence: len(sentence.terms), default=None)


def rate_distance(mention: Mention, sentence: Sentence, offset: int) -> tuple[bool, int]:
    """Order mentions by how likely the term at `offset` is about them: an earlier one wins."""
    distance = offset - mention.offset
    return mention.sentence is not sentence, distance if distance >= 0 else -4 * distance


def get_offset(task: Task) -> int:
    return task.anchor.offset


class Context:
    """`probabilities` holds each task's chance of being an item. Unlikely tasks are no topic."""

    def __init__(
        self,
        sentences: Sequence[Sentence],
        speakers: Sequence[str],
        route: Sequence[str],
        probabilities: Mapping[Task, float],
    ) -> None:
        self.sentences = sentences
        self.speakers = speakers
        self.route = route
        self.surface_size_indexes = find_surface_sizes(sentences)
        self.revisions: dict[tuple[float, ...], list[Revision]] = {}
        for sentence in sentences:
            for revision in find_revisions(sentence):
                self.revisions.setdefault(revision.old_values, []).append(revision)
        self.relations: dict[tuple[Task, int], Relation] = {}
        self.closing = find_closing(sentences)
        self.is_dictation = is_dictation(sentences)
        self.related_tasks: dict[Task, list[Task]] = {}
        self.cues_by_task: dict[Task, list[tuple[Cue, Relation]]] = {}
        self.recap_by_index: dict[int, bool] = {}
        self.probabilities = probabilities
        tasks = list(probabilities)
        self.tasks_by_name: dict[str, list[Task]] = {}
        for task in sorted(tasks, key=get_offset):
            for name in (task.work_object.name, *task.work_object.parent_names):
                self.tasks_by_name.setdefault(name, []).append(task)
        topics = [
            (mention.offset, task)
            for task in tasks
            for mention in task.mentions
            if is_topic(mention) and probabilities[task] >= MIN_TOPIC_PROBABILITY
        ]
        topics.sort(key=lambda topic: topic[0])
        self.topic_offsets = [offset for offset, _ in topics]
        self.topic_tasks = [task for _, task in topics]
        trade_counts = Counter(map(get_likely_trade, dict.fromkeys(self.topic_tasks)))
        self.main_trade = max(trade_counts, key=trade_counts.__getitem__, default="General")
        self.task_by_mention = {
            mention: task for task in tasks for mention in [*task.mentions, *task.companions]
        }
        self.mentions = sorted(self.task_by_mention, key=lambda mention: mention.offset)
        self.mentions_by_index: dict[int, list[Mention]] = {}
        for mention in self.mentions:
            self.mentions_by_index.setdefault(mention.sentence.index, []).append(mention)
        self.main_mentions = {task: get_main_mentions(task) for task in tasks}
        self.noun_phrase_offsets = {
            mention.sentence.offset + position
            for mention in self.mentions
            for position in range(mention.start, mention.position + 1)
        }

    def list_related_tasks(self, task: Task) -> list[Task]:
        """Return the nearest other tasks, before and after, on the same or a related object."""
        if task not in self.related_tasks:
            self.related_tasks[task] = self.find_related_tasks(task)
        return self.related_tasks[task]

    def find_related_tasks(self, task: Task) -> list[Task]:
        related: dict[Task, None] = {}
        for name in (task.work_object.name, *task.work_object.parent_names):
            tasks = self.tasks_by_name[name]
            index = bisect_left(tasks, get_offset(task), key=get_offset)
            start = max(index - MAX_RELATED_TASK_COUNT, 0)
            related |= dict.fromkeys(tasks[start : index + MAX_RELATED_TASK_COUNT + 1])
        return [
            other
            for other in related
            if other is not task and other.work_object.is_related_to(task.work_object)
        ]

    def list_revisits(self, task: Task) -> list[Task]:
        """Return the later talk that may be about the same work, such as a correction."""
        return [
            other
            for other in self.list_related_tasks(task)
            if get_offset(other) > get_offset(task)
            and (other.stage == task.stage or "" in (other.stage, task.stage))
        ]

    def list_mentions_in(self, sentence: Sentence) -> list[Mention]:
        return self.mentions_by_index.get(sentence.index, [])

    def get_next_mention(self, mention: Mention) -> Mention | None:
        """Return the mention that follows `mention` in its sentence."""
        mentions = self.list_mentions_in(mention.sentence)
        return next((other for other in mentions if other.position > mention.position), None)

    def list_nearby_sentences(self, task: Task, before: int, after: int) -> list[Sentence]:
        sentences: list[Sentence] = []
        end = 0
        for mention in self.main_mentions[task]:
            start, end = (
                max(mention.sentence.index - before, end),
                mention.sentence.index + after + 1,
            )
            sentences += self.sentences[start:end]
        return sentences

    def get_topic_at(self, offset: int) -> Task | None:
        """Return the task that was last spoken of at `offset`."""
        index = bisect_right(self.topic_offsets, offset)
        return self.topic_tasks[index - 1] if index else None

    def list_neighbors(self, task: Task, count: int) -> list[Task]:
        """Return the other topics among the `count` mentions on each side of the task."""
        index = bisect_right(self.topic_offsets, get_offset(task))
        neighbors = dict.fromkeys(self.topic_tasks[max(index - 1 - count, 0) : index + count])
        return [other for other in neighbors if other is not task]

    def list_cues(self, task: Task) -> list[tuple[Cue, Relation]]:
        """Return the cues from just before the task to the end of the talk about it, in order."""
        if task not in self.cues_by_task:
            self.cues_by_task[task] = [
                (cue, self.relate_cue(task, sentence, cue))
                for sentence in self.list_nearby_sentences(task, 1, CUE_SENTENCE_COUNT)
                for cue in sentence.cues
            ]
        return self.cues_by_task[task]

    def relate_cue(self, task: Task, sentence: Sentence, cue: Cue) -> Relation:
        """Return the cue's relation. In "leave the tub alone" it is to the tub, topic or not."""
        relation = self.get_relation(task, sentence, cue.position)
        if not relation.is_on_topic or relation.sentence_distance == 0:
            return relation
        has_other_subject = any(
            mention.position - cue.position in CUE_SUBJECT_DISTANCES
            and all(term.text != "," for term in sentence.terms[cue.position : mention.position])
            and mention.origin == "noun"
            and is_topic(mention)
            and not mention.name.work_object.is_related_to(task.work_object)
            for mention in self.list_mentions_in(sentence)
        )
        return replace(relation, intervening_count=1) if has_other_subject else relation

    def find_range(self, task: Task) -> Measurement | None:
        """Return the "two or three" that was given for the task's quantity."""
        for sentence in self.list_nearby_sentences(task, 0, 3):
            for position in sentence.measurement_positions:
                measurement = sentence.terms[position].measurement
                is_range = measurement and measurement.kind == "range"
                if is_range and self.get_relation(task, sentence, position).is_on_topic:
                    return measurement
        return None

    def list_tasks_between(self, first_offset: int, second_offset: int) -> set[Task]:
        start = bisect_right(self.topic_offsets, min(first_offset, second_offset))
        end = bisect_left(self.topic_offsets, max(first_offset, second_offset))
        return set(self.topic_tasks[start : min(end, start + MAX_WINDOW_MENTION_COUNT)])

    def get_relation(self, task: Task, sentence: Sentence, position: int) -> Relation:
        """Return the relation of the term at `position` to the likeliest mention of `task`."""
        offset = sentence.offset + position
        relation = self.relations.get((task, offset))
        if relation is None:
            relation = self.relations[task, offset] = self.find_relation(task, sentence, offset)
        return relation

    def find_relation(self, task: Task, sentence: Sentence, offset: int) -> Relation:
        mentions = self.main_mentions[task]
        mention = mentions[0]
        if len(mentions) > 1:
            mention = min(mentions, key=lambda other: rate_distance(other, sentence, offset))
        reach = offset
        if sentence.index > mention.sentence.index:
            # In a later sentence, a term goes with any topic in the rest of its own clause.
            rest = [term.text for term in sentence.terms[offset - sentence.offset :]]
            reach += rest.index(",") if "," in rest else len(rest)
        others = self.list_tasks_between(mention.offset, reach) - {task}
        sentence_distance = sentence.index - mention.sentence.index
        return Relation(mention, sentence_distance, offset - mention.offset, len(others))


def is_topic(mention: Mention) -> bool:
    """Return whether the mention turns the conversation to its object."""
    is_aside = mention.preposition in ("with", "like", "than", "as") and not mention.actions
    return not (mention.is_location or is_aside)
