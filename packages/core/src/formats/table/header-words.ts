import { fold } from './cell-text';

/** What a column can mean. */
export const ROLES = [
  'title',
  'start',
  'end',
  'duration',
  'progress',
  'status',
  'id',
  'parent',
  'outline',
  'level',
  'dependsOn',
  'milestone',
  'assignee',
  'email',
  'notes',
] as const;

export type Role = (typeof ROLES)[number];

/**
 * Headers in English, German, French, Spanish, Portuguese, Japanese, Korean and Chinese. Case, accents, spaces and
 * punctuation do not count. When two columns fit one role the earlier word wins, so the vague words come last.
 */
const WORDS: Record<Role, string> = {
  title: `task name, task title, title, summary, activity name, task, tasks, activity, subject, work item,
    vorgangsname, aufgabenname, aufgabe, vorgang, titel, zusammenfassung, bezeichnung, arbeitspaket, betreff,
    nom de la tâche, nom de tâche, tâche, titre, résumé, intitulé, libellé, activité,
    nombre de tarea, nombre de la tarea, tarea, título, resumen, actividad,
    nome da tarefa, tarefa, resumo, atividade,
    タスク名, タスク, 作業名, 作業, 件名, 題名, タイトル, 要約, 작업 이름, 작업명, 작업, 업무명, 업무, 제목, 요약,
    任务名称, 任務名稱, 任务名, 任务, 任務, 标题, 標題, 摘要, 概要,
    name, nom, nombre, nome, 名前, 名称, 名稱, 이름, item, text`,
  start: `start date, begin date, start, begin, starts, start on, planned start, planned start date, scheduled start,
    target start, date start, start time, startdatum, anfangsdatum, anfang, beginn, starttermin,
    date de début, date début, début, fecha de inicio, fecha inicio, fecha de comienzo, inicio, comienzo,
    data de início, data início, data inicial, 開始日, 開始, 開始予定日, 開始日時, 시작일, 시작 날짜, 시작 일자, 시작,
    开始日期, 开始时间, 开始, 開始日期, 開始時間, from, von, du, desde`,
  end: `end date, finish date, end, finish, ends, planned end, planned end date, planned finish, scheduled finish,
    target end, date end, end time, enddatum, ende, endtermin, fertig stellen, date de fin, date fin, fin,
    fecha de fin, fecha fin, fecha de finalización, fecha final, data de término, data de fim, data fim, data final,
    término, fim, 終了日, 終了, 終了予定日, 終了日時, 종료일, 종료 날짜, 종료 일자, 완료 날짜, 종료,
    结束日期, 结束时间, 完成时间, 结束, 結束日期, 結束時間, 完成時間, 結束,
    due date, due, due on, deadline, fälligkeitsdatum, fällig, fällig am, frist, date d'échéance, échéance,
    fecha de vencimiento, fecha límite, fecha de entrega, vencimiento, data de conclusão, data de entrega, prazo,
    期日, 期限, 마감일, 기한, 완료일, 截止日期, 到期日, 完成日期, to, bis, au, hasta`,
  duration: `duration, duration days, days, working days, work days, dauer, tage, durée, jours, duración, días,
    duração, 期間, 日数, 기간, 工期, 持续时间, 持續時間, 天数`,
  progress: `progress, % complete, percent complete, % completed, % done, percent done, pct complete, completion,
    fortschritt, % abgeschlossen, fertigstellung, fertigstellungsgrad, avancement, avancée, progression, % achevé,
    progreso, avance, % completado, progresso, % concluída, % concluído, andamento,
    進捗, 進捗率, 進捗状況, 達成率, 完了率, 진행률, 진척률, 진행도, 완료율, 进度, 進度, 完成百分比, 完成率, 完成度,
    complete, percent, %, 완료, 完了, 完成`,
  status: `status category, status, state, completed, done, completed at, erledigt, statut, état, terminé, estado,
    completado, situação, concluído, ステータス, 状態, 상태, 状态, 狀態`,
  id: `id, task id, issue id, issue key, key, activity id, #, no, nr, n°, nº, number, task number, row, nummer, numéro,
    identificador, 番号, 번호, 아이디, 编号, 編號, 序号, 序號, 标识号, 識別碼`,
  parent: `parent, parent id, parent key, parent task, parent task id, parent name, parent summary, parent issue,
    subtask of, übergeordnet, übergeordnete aufgabe, übergeordneter vorgang, tâche parente, tâche parent,
    padre, tarea padre, tarea principal, pai, tarefa pai, tarefa principal, 親, 親タスク, 親課題, 상위, 상위 작업,
    父任务, 父任務, 上级任务`,
  outline: `outline number, wbs, wbs code, wbs number, outline, gliederungsnummer, psp, psp-code, numéro hiérarchique,
    número de esquema, edt, número da estrutura de tópicos, eap, アウトライン番号, 개요 번호, 大纲编号, 大纲数字, 大綱編號`,
  level: `outline level, level, indent, indent level, depth, gliederungsebene, ebene, niveau hiérarchique, niveau,
    nivel de esquema, nível da estrutura de tópicos, nivel, アウトラインレベル, レベル, 階層, 개요 수준, 수준,
    大纲级别, 大綱階層, 级别, 层级`,
  dependsOn: `predecessors, predecessor, depends on, depends, dependencies, dependency, deps, blocked by, after,
    inward issue link (blocks), vorgänger, abhängigkeiten, abhängig von, prédécesseurs, prédécesseur, dépendances,
    dépend de, predecesoras, predecesores, antecesores, dependencias, depende de, predecessoras, predecessores,
    先行タスク, 先行, 依存関係, 선행 작업, 선행, 前置任务, 前置任務, 依赖`,
  milestone: `milestone, is milestone, meilenstein, jalon, hito, marco, マイルストーン, 마일스톤,
    중요 시점, 里程碑`,
  assignee: `assignee, assignee name, assignees, assigned to, assigned, resource names, resource name, resources,
    resource, responsible, zugewiesen an, zugewiesene person, bearbeiter, ressourcennamen, ressourcen, verantwortlich,
    verantwortlicher, zuständig, assigné à, attribué à, personne assignée, noms ressources, ressources, responsable,
    asignado a, persona asignada, nombres de los recursos, recursos, atribuído a, responsável, nomes dos recursos,
    担当者, 担当, リソース名, リソース, 담당자, 담당, 자원 이름, 자원, 负责人, 負責人, 经办人, 资源名称, 資源名稱, 资源, 資源,
    owner, coordinator, koordinator, coordinateur, coordinador, coordenador, 코디네이터, who`,
  email: `assignee email, owner email, email, email address, e-mail-adresse, courriel, adresse e-mail, correo,
    correo electrónico, メール, メールアドレス, 이메일, 邮箱, 电子邮件, 電子郵件`,
  notes: `notes, note, description, details, task description, notizen, beschreibung, remarques, notas, descripción,
    descrição, anotações, メモ, 備考, 説明, ノート, 노트, 메모, 비고, 설명, 备注, 備註, 描述, 说明,
    comments, remarks, bemerkungen, kommentar, commentaires, comentarios, observações`,
};

export interface HeaderMatch {
  role: Role;
  /** Lower is a better fit. */
  rank: number;
}

const keyOf = (text: string) => fold(text).replace(/[\s!-"$&-/:-@[-`{-~’°\u200B\uFEFF]/g, '');

let vocabulary: Map<string, HeaderMatch> | undefined;

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > 80) return undefined;
  vocabulary ??= new Map(
    ROLES.flatMap((role) => WORDS[role].split(',').map((word, rank) => [keyOf(word), { role, rank }] as const)),
  );
  // Jira wraps the names of its custom fields.
  const name = fold(header).replace(/^custom field \((.*)\)$/, '$1');
  const exact = vocabulary.get(keyOf(name));
  if (exact) return exact;
  // A unit or a hint is no part of the name: "Duration (days)", "Progress %".
  const loose = vocabulary.get(keyOf(name.replace(/\(.*\)|\[.*\]|%/g, '')));
  return loose && { role: loose.role, rank: loose.rank + 1000 };
}

/** How many different roles a row's cells name. */
export const headerScore = (cells: string[]): number =>
  new Set(cells.flatMap((cell) => matchHeader(cell)?.role ?? [])).size;
